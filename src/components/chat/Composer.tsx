import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppTextInput } from "@/components/controls/AppTextInput";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useIsOnline } from "@/hooks/use-is-online";
import type { Questions } from "@/hooks/use-questions";
import { useDraft } from "@/hooks/use-thread";
import { MAX_QUESTION_LENGTH, type ChatScope } from "@/models/message";

const COUNTER_MIN_LENGTH = 1_800;
const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
    scope: ChatScope;
    canAsk: boolean;
    onAsk: Questions["askQuestion"];
}

function LengthCounter({ length }: { length: number }): ReactNode {
    const { t } = useTranslation();
    const excessCount = length - MAX_QUESTION_LENGTH;
    return excessCount > 0 ? (
        <AppText role="alert" variant="meta" color="danger" className="text-right">
            {t("chat.tooLong", { count: excessCount, maximum: MAX_QUESTION_LENGTH })}
        </AppText>
    ) : (
        <AppText variant="meta" color="foregroundSecondary" className="text-right">
            {t("chat.lengthCount", { length, maximum: MAX_QUESTION_LENGTH })}
        </AppText>
    );
}

/** The question input and its Send button. Text past the limit blocks sending and is never cut off. */
export function Composer({ scope, canAsk, onAsk }: ComposerProps): ReactNode {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const [draft, setDraft] = useDraft(scope.id);
    const question = draft.trim();
    const canSend = canAsk && question !== "" && question.length <= MAX_QUESTION_LENGTH;
    const label = t(`chat.placeholder.${scope.kind}`);
    return (
        <View className="gap-1.5">
            {question.length >= COUNTER_MIN_LENGTH && <LengthCounter length={question.length} />}
            <View className="flex-row items-end gap-2">
                <View className="flex-1 overflow-hidden rounded-sheet bg-surface">
                    <AppTextInput
                        aria-label={label}
                        placeholder={isOnline ? label : t("common.needsInternet")}
                        value={draft}
                        onChangeText={setDraft}
                        multiline
                        textAlignVertical="center"
                        style={{
                            minHeight: 44,
                            maxHeight: MAX_INPUT_HEIGHT,
                            paddingHorizontal: 16,
                            paddingTop: 12,
                            paddingBottom: 12,
                        }}
                    />
                </View>
                <Pressable
                    role="button"
                    aria-label={t("chat.send")}
                    disabled={!canSend}
                    onPress={() => onAsk(question, () => setDraft(""))}
                    className={`h-11 w-11 items-center justify-center rounded-full ${canSend ? "bg-primary active:opacity-70" : "bg-divider"}`}
                >
                    <Icon name="arrow-up" color={canSend ? "onPrimary" : "foregroundSecondary"} />
                </Pressable>
            </View>
        </View>
    );
}
