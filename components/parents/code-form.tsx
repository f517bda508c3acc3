import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormField } from "@/components/ui/form-field";
import { Text } from "@/components/ui/text";
import { useLinkChange } from "@/hooks/parents/use-parent-links";
import { useTranslation } from "@/hooks/ui/use-translation";
import { api } from "@/lib/api/client";
import { showToast } from "@/lib/feedback/toast";
import { errorCode } from "@/shared/api/error";
import { parentRoutes } from "@/shared/parents/routes";

export function CodeForm(): ReactElement {
  const { t } = useTranslation("parents", { keyPrefix: "panel" });
  const form = useForm({
    resolver: zodResolver(parentRoutes.redeem.body),
    defaultValues: { code: "" },
  });
  const redeem = useLinkChange((body: { code: string }) =>
    api.call(parentRoutes.redeem, { body }),
  );
  const submit = form.handleSubmit((body) =>
    redeem.mutate(body, {
      onSuccess() {
        form.reset();
        showToast({ text: t("linked") });
      },
      onError: (error) => form.setError("code", { message: errorCode(error) }),
    }),
  );
  return (
    <Card>
      <FormField
        control={form.control}
        name="code"
        label={t("code")}
        hint={t("codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={20}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t("link")} busy={redeem.isPending} onPress={submit} />
      <Text variant="caption">{t("privacy")}</Text>
    </Card>
  );
}
