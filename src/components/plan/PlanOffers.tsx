import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { ProductRow } from "@/components/plan/ProductRow";
import { TextSkeleton } from "@/components/skeletons/TextSkeleton";
import { AppText } from "@/components/ui/AppText";
import { CardGroup } from "@/components/ui/CardGroup";
import { Notice } from "@/components/ui/Notice";
import { SignInButton } from "@/components/welcome/SignInButton";
import { useAccount } from "@/hooks/use-account";
import { useProducts, usePurchase, useRestorePurchases } from "@/hooks/use-billing";
import { useIsOnline } from "@/hooks/use-is-online";
import { isUpgrade } from "@/models/plan";
import type { Product } from "@/services/billing";

interface PlanOffersProps {
    /** The heading above the plans. */
    label?: string;
    onUpgraded?(): void;
}

/** The plans above the current one, with purchase and restore; a guest is asked to sign in first. */
export function PlanOffers({ label, onUpgraded }: PlanOffersProps): ReactNode {
    const { t } = useTranslation();
    const account = useAccount();
    const isOnline = useIsOnline();
    const products = useProducts();
    const purchase = usePurchase();
    const restore = useRestorePurchases();
    const offers = products.data?.filter(({ plan }) => isUpgrade(plan, account?.plan ?? "free")) ?? [];
    // The offers stay hidden until Restore has run, so that nobody pays twice.
    const isUnconfirmed = purchase.data === "unconfirmed";
    const isBlocked = !isOnline || purchase.isPending || restore.isPending;

    function purchaseProduct(product: Product): void {
        purchase.mutate(product, { onSuccess: (outcome) => outcome === "purchased" && onUpgraded?.() });
    }

    function restorePurchases(): void {
        restore.mutate(undefined, {
            onSuccess(isRestored) {
                purchase.reset();
                if (isRestored) {
                    onUpgraded?.();
                }
            },
        });
    }

    return (
        <View className="gap-2">
            {products.isPending && <TextSkeleton />}
            {products.isLoadingError && (
                <Notice
                    tone="warning"
                    message={t("plan.storeUnavailable")}
                    action={{ label: t("common.retry"), onPress: () => void products.refetch() }}
                />
            )}
            {isUnconfirmed && <Notice tone="warning" message={t("plan.unconfirmed")} />}
            {offers.length > 0 && !isUnconfirmed && (
                <CardGroup label={label}>
                    {offers.map((product, index) => {
                        const isBusy = purchase.isPending && purchase.variables.id === product.id;
                        return (
                            <ProductRow
                                key={product.id}
                                product={product}
                                onPurchase={account && (() => purchaseProduct(product))}
                                isRecommended={index === 0}
                                isBusy={isBusy}
                                isDisabled={isBlocked && !isBusy}
                            />
                        );
                    })}
                </CardGroup>
            )}
            {account ? (
                <Button
                    variant={isUnconfirmed ? "primary" : "text"}
                    label={t("plan.restore")}
                    isBusy={restore.isPending}
                    isDisabled={isBlocked && !restore.isPending}
                    onPress={restorePurchases}
                />
            ) : (
                <View className="gap-3 pt-2">
                    <AppText variant="meta" color="foregroundSecondary" className="text-center">
                        {t("plan.guestHint")}
                    </AppText>
                    <SignInButton />
                </View>
            )}
            {account && !isOnline && (
                <AppText variant="meta" color="foregroundSecondary" className="text-center">
                    {t("common.needsInternet")}
                </AppText>
            )}
        </View>
    );
}
