import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

interface PrivacyTopicProps {
    icon: IconName;
    title: string;
    paragraphs: string[];
}

/** One headed part of the privacy statement. It takes focus, so that a hardware keyboard can scroll the screen. */
export function PrivacyTopic({ icon, title, paragraphs }: PrivacyTopicProps): ReactNode {
    return (
        <View tabIndex={0} className="gap-3 rounded-card bg-surface p-4">
            <View className="flex-row items-center gap-3">
                <View className="h-9 w-9 items-center justify-center rounded-chip bg-primary-container">
                    <Icon name={icon} size={20} color="primary" />
                </View>
                <AppText variant="minorHeading" role="heading" className="flex-1">
                    {title}
                </AppText>
            </View>
            {paragraphs.map((paragraph) => (
                <AppText key={paragraph}>{paragraph}</AppText>
            ))}
        </View>
    );
}
