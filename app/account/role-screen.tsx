import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { AuthFrame } from "@/components/account/auth-frame";
import { Button } from "@/components/ui/button";
import { CheckMark } from "@/components/ui/check-mark";
import { Logo } from "@/components/ui/logo";
import { ErrorNotice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { useTranslation } from "@/hooks/ui/use-translation";
import { chooseRole, signOut } from "@/lib/session/actions";
import { roleSchema, type Role } from "@/shared/auth/routes";

export function RoleScreen(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const [chosen, setChosen] = useState<Role>("student");
  const save = useMutation({ mutationFn: chooseRole });
  return (
    <AuthFrame mark={<Logo />} title={t("role.title")} lead={t("role.lead")}>
      <ErrorNotice error={save.error} />
      <RowGroup>
        {roleSchema.options.map((role) => (
          <Row
            key={role}
            role="radio"
            aria-checked={role === chosen}
            icon={role === "student" ? "school" : "family-restroom"}
            title={t(`role.${role}`)}
            caption={t(`role.${role}Caption`)}
            trailing={<CheckMark checked={role === chosen} />}
            onPress={() => setChosen(role)}
          />
        ))}
      </RowGroup>
      <Button
        label={t("common:actions.continue")}
        busy={save.isPending}
        onPress={() => save.mutate(chosen)}
      />
      <Button
        compact
        variant="plain"
        label={t("signOut.title")}
        onPress={signOut}
      />
    </AuthFrame>
  );
}
