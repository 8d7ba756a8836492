import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { ChatScope } from "@/models/message";

const STARTER_KEYS = ["overview", "points", "details"] as const;

interface ChatIntroProps {
    kind: ChatScope["kind"];
    canAsk: boolean;
    onAsk(text: string): void;
}

/** Fills an empty chat with what it does and questions to start with. */
export function ChatIntro({ kind, canAsk, onAsk }: ChatIntroProps): ReactNode {
    const { t } = useTranslation();
    return (
        <ScrollView
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, padding: 16, gap: 16 }}
        >
            <View className="grow items-center justify-center gap-2 px-4">
                <View className="mb-1 h-16 w-16 items-center justify-center rounded-sheet rounded-br-[6px] bg-primary-container">
                    <Icon name="chatbubble-ellipses-outline" size={30} color="primary" />
                </View>
                <AppText variant="subtitle" role="heading" className="text-center">
                    {t(`chat.introTitle.${kind}`)}
                </AppText>
                <AppText color="foregroundSecondary" className="max-w-72 text-center">
                    {t("chat.introMessage")}
                </AppText>
            </View>
            <View className="gap-2">
                {STARTER_KEYS.map((key) => t(`chat.starters.${kind}.${key}`)).map((text) => (
                    <Pressable
                        key={text}
                        role="button"
                        disabled={!canAsk}
                        onPress={() => onAsk(text)}
                        className={`min-h-12 flex-row items-center gap-3 rounded-card border border-divider px-4 py-2 ${canAsk ? "active:bg-surface" : "opacity-50"}`}
                    >
                        <AppText className="flex-1">{text}</AppText>
                        <Icon name="arrow-up" size={18} color="primary" />
                    </Pressable>
                ))}
            </View>
        </ScrollView>
    );
}
