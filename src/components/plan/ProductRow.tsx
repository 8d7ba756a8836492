import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import type { Product } from "@/services/billing";

interface ProductRowProps {
    product: Product;
    /** Null hides the button. */
    onPurchase: (() => void) | null;
    isRecommended: boolean;
    isBusy: boolean;
    isDisabled: boolean;
}

/** A paid plan with its benefits, and either its price and button or "Coming soon". */
export function ProductRow({ product, onPurchase, isRecommended, isBusy, isDisabled }: ProductRowProps): ReactNode {
    const { t } = useTranslation();
    const name = t(`plan.names.${product.plan}`);
    return (
        <View className="gap-3 p-4">
            <View className="gap-1">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <AppText variant="minorHeading">{name}</AppText>
                    {product.price === null ? (
                        <Badge label={t("plan.comingSoon")} />
                    ) : (
                        <AppText variant="bodyStrong">{t("plan.monthlyPrice", { price: product.price })}</AppText>
                    )}
                </View>
                <AppText variant="cell" color="foregroundSecondary">
                    {t(`plan.benefits.${product.plan}`)}
                </AppText>
            </View>
            {product.price !== null && onPurchase && (
                <Button
                    variant={isRecommended ? "primary" : "secondary"}
                    label={t("plan.upgradeTo", { plan: name })}
                    isBusy={isBusy}
                    isDisabled={isDisabled}
                    onPress={onPurchase}
                />
            )}
        </View>
    );
}
