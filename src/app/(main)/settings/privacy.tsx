import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PrivacyTopic } from "@/components/settings/PrivacyTopic";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";

const TOPICS = [
    { topic: "phone", icon: "phone-portrait-outline" },
    { topic: "server", icon: "cloud-outline" },
    { topic: "google", icon: "sparkles-outline" },
    { topic: "deletion", icon: "trash-outline" },
] as const;

/** The privacy statement. docs/privacy.md maps each of its claims to the code. */
export default function PrivacyScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <ScreenHeader title={t("privacy.title")} />
            <ScrollContent>
                <AppText variant="title">{t("privacy.promise")}</AppText>
                {TOPICS.map(({ topic, icon }) => (
                    <PrivacyTopic
                        key={topic}
                        icon={icon}
                        title={t(`privacy.${topic}.title`)}
                        paragraphs={t(`privacy.${topic}.text`).split("\n")}
                    />
                ))}
            </ScrollContent>
        </Screen>
    );
}
