import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Benefits } from "@/components/billing/benefits";
import { ManageButton } from "@/components/billing/manage-button";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorState } from "@/components/ui/empty-state";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useEntitlementCheck, usePremium } from "@/hooks/billing/use-premium";
import { usePurchase, type PurchaseStep } from "@/hooks/billing/use-purchase";
import { useTranslation } from "@/hooks/ui/use-translation";
import { subscriptionService } from "@/lib/billing/subscription-service";

export function Paywall(): ReactElement {
  const { t } = useTranslation(["billing", "account", "common"]);
  const navigation = useNavigation();
  const check = useEntitlementCheck();
  const purchase = usePurchase();
  const offer = useQuery({
    queryKey: ["offer"],
    queryFn: () => subscriptionService.getOffer(),
  });

  // Nothing is offered to an account that may already have paid.
  if (usePremium() === undefined)
    return check.error ? (
      <ErrorState error={check.error} onRetry={check.refetch} />
    ) : (
      <SkeletonList />
    );

  const step = (name: PurchaseStep): ButtonProps => ({
    label: t(name),
    busy: purchase.isPending && purchase.variables === name,
    disabled: purchase.isPending,
    onPress: () => purchase.mutate(name),
  });

  return (
    <View className="w-full max-w-[480px] gap-4 self-center">
      <View className="gap-1.5 pt-2">
        <Text
          role="heading"
          aria-level={2}
          variant="hero"
          className="text-center"
        >
          {t("headline")}
        </Text>
        <Text color="muted" className="text-center">
          {t("lead")}
        </Text>
      </View>
      <Benefits />
      {offer.isPending && <SkeletonList rows={1} />}
      <ErrorNotice
        error={offer.error}
        action={{ label: t("common:actions.retry"), onPress: offer.refetch }}
      />
      {offer.data === null && <Notice message={t("noStore")} />}
      {offer.data && (
        <Card tint="primary">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="heading">{t("monthly")}</Text>
            <Text variant="figure" color="primary">
              {t("perMonth", { price: offer.data.price })}
            </Text>
          </View>
          <Button {...step("buy")} />
          <Text variant="caption">{t("renewal")}</Text>
        </Card>
      )}
      <ErrorNotice error={purchase.error} />
      {purchase.isSuccess && purchase.variables !== "buy" && (
        <Notice
          tone="warning"
          message={t(`nothingFound.${purchase.variables}`)}
        />
      )}
      <View className="gap-2">
        <Button compact variant="secondary" {...step("refreshFromWeb")} />
        {offer.data !== null && (
          <Button compact variant="secondary" {...step("restore")} />
        )}
        <ManageButton />
        <View className="flex-row flex-wrap justify-center">
          <Button
            compact
            variant="plain"
            label={t("account:terms.title")}
            onPress={() => navigation.navigate("Terms")}
          />
          <Button
            compact
            variant="plain"
            label={t("account:privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
        </View>
      </View>
    </View>
  );
}
