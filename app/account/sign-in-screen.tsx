import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "zustand";
import { AuthFrame } from "@/components/account/auth-frame";
import {
  EmailField,
  PasswordField,
} from "@/components/account/credential-fields";
import { Button } from "@/components/ui/button";
import { Wordmark } from "@/components/ui/logo";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { Segmented } from "@/components/ui/segmented";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { api } from "@/lib/api/client";
import { setPreferences } from "@/lib/preferences/preferences";
import { beginSession, sessionStore } from "@/lib/session/session";
import { authRoutes } from "@/shared/auth/routes";

const MODES = ["signIn", "signUp"] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const otherLanguage = useFormat().language === "tr" ? "en" : "tr";
  const expired = useStore(sessionStore, (state) => state.expired);
  const [mode, setMode] = useState<(typeof MODES)[number]>("signIn");
  const form = useForm({
    resolver: zodResolver(authRoutes[mode].body),
    defaultValues: { email: "", password: "" },
  });
  const enter = useMutation({
    mutationFn: async (body: { email: string; password: string }) =>
      beginSession(await api.call(authRoutes[mode], { body })),
  });
  const submit = form.handleSubmit((body) => enter.mutate(body));

  return (
    <AuthFrame mark={<Wordmark />} lead={t("tagline")}>
      <Segmented
        label={t("title")}
        options={MODES.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={mode}
        onChange={(chosen) => {
          setMode(chosen);
          form.clearErrors();
          enter.reset();
        }}
      />
      {expired && !enter.error && <Notice message={t("expired")} />}
      <ErrorNotice error={enter.error} />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("password")}
        hint={mode === "signUp" ? t("passwordHint") : undefined}
        autoComplete={mode === "signUp" ? "new-password" : "current-password"}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t(`${mode}.submit`)}
        busy={enter.isPending}
        onPress={submit}
      />
      <View className="flex-row flex-wrap justify-center">
        {mode === "signIn" && (
          <Button
            compact
            variant="plain"
            label={t("forgot.link")}
            onPress={() => navigation.navigate("ForgotPassword")}
            className="w-full"
          />
        )}
        <Button
          compact
          variant="plain"
          label={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <Button
          compact
          variant="plain"
          icon="language"
          label={t(`languages.${otherLanguage}`)}
          onPress={() => setPreferences({ language: otherLanguage })}
        />
      </View>
    </AuthFrame>
  );
}
