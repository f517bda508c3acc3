import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { AuthFrame } from "@/components/account/auth-frame";
import { EmailField } from "@/components/account/credential-fields";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { TopBar } from "@/components/ui/top-bar";
import { useTranslation } from "@/hooks/ui/use-translation";
import { api } from "@/lib/api/client";
import { currentLanguage } from "@/lib/i18n/i18n";
import { authRoutes } from "@/shared/auth/routes";

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation("account");
  const form = useForm({
    resolver: zodResolver(authRoutes.forgot.body),
    defaultValues: { email: "" },
  });
  const send = useMutation({
    mutationFn: (email: string) =>
      api.call(authRoutes.forgot, {
        body: { email, language: currentLanguage() },
      }),
  });
  const submit = form.handleSubmit(({ email }) => send.mutate(email));
  return (
    <AuthFrame
      header={<TopBar title={t("forgot.title")} />}
      mark={<IconTile icon="mail-outline" size={56} />}
      lead={t("forgot.lead")}
    >
      <ErrorNotice error={send.error} />
      {send.isSuccess && (
        <Notice
          tone="success"
          message={t("forgot.sent", { email: send.variables })}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        label={t("forgot.submit")}
        busy={send.isPending}
        onPress={submit}
      />
    </AuthFrame>
  );
}
