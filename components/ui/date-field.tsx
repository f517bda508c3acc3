import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform, View } from "react-native";
import {
  FIELD_TEXT,
  FieldFrame,
  type FieldLabels,
} from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormat } from "@/hooks/ui/use-format";
import { localDay, type Day } from "@/shared/time/day";

export interface DateFieldProps extends FieldLabels {
  mode?: "date" | "time";
  /** `YYYY-MM-DD`, or `HH:mm` for a time. Empty while a browser's field is half filled in. */
  value: string;
  onChange: (value: string) => void;
  /** These guide the picker; a browser still lets any day be typed, so check the value. */
  min?: Day;
  max?: Day;
}

/** The platform's own picker: a dialog on Android, a wheel under the field on iOS. */
export function DateField({
  mode = "date",
  value,
  onChange,
  min,
  max,
  ...labels
}: DateFieldProps): ReactElement {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const isDate = mode === "date";
  const shown = value && isDate ? format.date(value) : value;
  const picker = {
    mode,
    value: dayjs(
      value ? (isDate ? value : `2020-01-01T${value}`) : undefined,
    ).toDate(),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).toDate() : undefined,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(isDate ? localDay(picked) : format.date(picked, "time")),
  };

  function pick(): void {
    Keyboard.dismiss();
    // As a component, Android's dialog would jump back to `value` at each render.
    if (Platform.OS === "android")
      DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    else setOpen(!open);
  }

  return (
    <View>
      <FieldFrame {...labels} focused={open}>
        <Touchable
          aria-label={`${labels.label}: ${shown}`}
          onPress={pick}
          className="flex-1 flex-row items-center pr-3"
        >
          <Text className={FIELD_TEXT}>{shown}</Text>
          <Icon name={isDate ? "event" : "schedule"} color="muted" />
        </Touchable>
      </FieldFrame>
      {open && (
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={format.language}
        />
      )}
    </View>
  );
}
