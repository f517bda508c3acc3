import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { AuthFrame } from "@/components/account/auth-frame";
import { PasswordField } from "@/components/account/credential-fields";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { ErrorNotice } from "@/components/ui/notice";
import { useTranslation } from "@/hooks/ui/use-translation";
import { api } from "@/lib/api/client";
import {
  appResetLink,
  dropResetLink,
  resetLinkStore,
} from "@/lib/session/reset-link";
import { beginSession } from "@/lib/session/session";
import { repeatedPasswordSchema } from "@/shared/auth/credentials";
import { authRoutes } from "@/shared/auth/routes";

export function NewPasswordScreen(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const { token = "" } = useStore(resetLinkStore);
  const form = useForm({
    resolver: zodResolver(repeatedPasswordSchema),
    defaultValues: { password: "", repeated: "" },
  });
  const reset = useMutation({
    mutationFn: async (password: string) =>
      beginSession(
        await api.call(authRoutes.reset, { body: { token, password } }),
      ),
    onSuccess: dropResetLink,
  });
  const submit = form.handleSubmit(({ password }) => reset.mutate(password));
  return (
    <AuthFrame mark={<Logo />} title={t("reset.title")} lead={t("reset.lead")}>
      <ErrorNotice error={reset.error} />
      <PasswordField
        control={form.control}
        name="password"
        label={t("reset.password")}
        hint={t("passwordHint")}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("repeated")}
      />
      <PasswordField
        control={form.control}
        name="repeated"
        label={t("reset.repeated")}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t("reset.submit")}
        busy={reset.isPending}
        onPress={submit}
      />
      {Platform.OS === "web" && (
        <Button
          variant="secondary"
          label={t("reset.openApp")}
          onPress={() => openURL(appResetLink(token))}
        />
      )}
      <Button
        compact
        variant="plain"
        label={t("common:actions.cancel")}
        onPress={dropResetLink}
      />
    </AuthFrame>
  );
}
