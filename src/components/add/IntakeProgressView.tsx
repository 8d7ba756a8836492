import { t } from "i18next";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import { BottomBar } from "@/components/ui/BottomBar";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useProgressAnnouncement } from "@/hooks/use-announcement";
import type { IntakeProgress } from "@/services/intake/intake-job";

interface IntakeProgressViewProps {
    title: string;
    progress: IntakeProgress;
    onCancel(): void;
}

/** The part of the bar that sending the file to the extractor takes. */
const LOADING_FRACTION = 0.15;
const LINE_WIDTHS = ["55%", "100%", "88%", "96%", "70%", "92%", "48%"] as const;

function getPageLabel(pageIndex: number, pageCount: number): string {
    return t("add.progress.page", { position: Math.min(pageIndex + 1, pageCount), total: pageCount });
}

function describeProgress(progress: IntakeProgress): { label: string; fraction: number } {
    switch (progress.stage) {
        case "loading":
            return { label: t("add.progress.loading"), fraction: progress.fraction * LOADING_FRACTION };
        case "reading":
            return {
                label: progress.pageCount
                    ? getPageLabel(Math.floor(progress.fraction * progress.pageCount), progress.pageCount)
                    : t("add.progress.reading"),
                fraction: LOADING_FRACTION + progress.fraction * (1 - LOADING_FRACTION),
            };
        case "recognizing":
            return {
                label: getPageLabel(progress.pageIndex, progress.pageCount),
                fraction: progress.pageIndex / progress.pageCount,
            };
        case "saving":
            return { label: t("add.progress.saving"), fraction: 1 };
    }
}

function PageIllustration({ fraction }: { fraction: number }): ReactNode {
    return (
        <View aria-hidden className="w-28 gap-2.5 self-center rounded-chip rounded-tr-[36px] bg-primary-container p-5">
            {LINE_WIDTHS.map((width, index) => (
                <View
                    key={width}
                    className="h-1.5 rounded-full bg-primary"
                    style={{ width, opacity: index <= fraction * LINE_WIDTHS.length ? 1 : 0.2 }}
                />
            ))}
        </View>
    );
}

/** Shows how far an import or a scan has got, with a button that cancels it. */
export function IntakeProgressView({ title, progress, onCancel }: IntakeProgressViewProps): ReactNode {
    const { label, fraction } = describeProgress(progress);
    useProgressAnnouncement(label, fraction);
    return (
        <>
            <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: "center", padding: 32, gap: 24 }}>
                <PageIllustration fraction={fraction} />
                <AppText variant="subtitle" role="heading" numberOfLines={3} className="text-center">
                    {title}
                </AppText>
                <View className="gap-3">
                    <ProgressBar fraction={fraction} label={label} height={6} />
                    <AppText variant="bodyStrong" color="primary" className="text-center">
                        {label}
                    </AppText>
                </View>
            </ScrollView>
            <BottomBar>
                <AppText variant="meta" color="foregroundSecondary" className="text-center">
                    {t("add.progress.onDevice")}
                </AppText>
                <Button
                    variant="secondary"
                    label={t("common.cancel")}
                    isDisabled={progress.stage === "saving"}
                    onPress={onCancel}
                />
            </BottomBar>
        </>
    );
}
