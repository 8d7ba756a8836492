import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { TurnRow, type TurnContext } from "@/components/chat/TurnRow";
import { IconButton } from "@/components/controls/IconButton";
import type { Turn } from "@/models/message";

/** Within this many points of its end, the list follows new answers and the keyboard. */
const END_DISTANCE = 160;

/** The virtualized history. It opens at the last question, and stays where it is while the user reads earlier ones. */
export function TurnList({ turns, ...context }: TurnContext & { turns: Turn[] }): ReactNode {
    const { t } = useTranslation();
    const animated = !useReducedMotion();
    const listRef = useRef<FlashListRef<Turn>>(null);
    const heightRef = useRef(0);
    const offsetRef = useRef(0);
    const lastTurnKeyRef = useRef<string | null>(null);
    const [initialIndex] = useState(turns.length - 1);
    const [isLoaded, setIsLoaded] = useState(false);
    const [isNearEnd, setIsNearEnd] = useState(true);

    const lastIndex = turns.length - 1;
    const lastTurn = turns.at(-1);
    const lastTurnKey = `${lastTurn?.question.id}:${lastTurn?.answer?.status}`;
    const shouldFollow = isNearEnd || context.questions.sendingIds.some((id) => id === lastTurn?.question.id);
    useEffect(() => {
        const previousKey = lastTurnKeyRef.current;
        if (!isLoaded || previousKey === lastTurnKey) {
            return;
        }
        lastTurnKeyRef.current = lastTurnKey;
        // `initialScrollIndex` lands by estimated heights, so the first position is corrected too.
        const isFirstPosition = previousKey === null;
        if (isFirstPosition || shouldFollow) {
            // Scrolling to the question, not to the end, shows a long answer from its first line.
            const target = { index: lastIndex, animated: animated && !isFirstPosition };
            requestAnimationFrame(() => listRef.current?.scrollToIndex(target));
        }
    }, [isLoaded, lastTurnKey, lastIndex, shouldFollow, animated]);

    function updateIsNearEnd(contentHeight: number): void {
        setIsNearEnd(contentHeight - offsetRef.current - heightRef.current < END_DISTANCE);
    }

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        offsetRef.current = nativeEvent.contentOffset.y;
        updateIsNearEnd(nativeEvent.contentSize.height);
    }

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        if (layout.height > 0 && layout.height < heightRef.current && isNearEnd) {
            listRef.current?.scrollToEnd({ animated: false });
        }
        heightRef.current = layout.height;
    }

    return (
        <View className="flex-1" onLayout={handleLayout}>
            <FlashList
                ref={listRef}
                data={turns}
                keyExtractor={(turn) => turn.question.id}
                renderItem={({ item }) => <TurnRow turn={item} {...context} />}
                initialScrollIndex={initialIndex}
                onLoad={() => setIsLoaded(true)}
                onScroll={handleScroll}
                onContentSizeChange={(_width, height) => updateIsNearEnd(height)}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
            />
            {isLoaded && !isNearEnd && (
                <View
                    className="absolute right-4 bottom-3 rounded-full border border-divider bg-raised"
                    style={{ boxShadow: "0 2px 6px rgba(0, 0, 0, 0.14)" }}
                >
                    <IconButton
                        icon="arrow-down"
                        size={20}
                        label={t("chat.showLatest")}
                        onPress={() => listRef.current?.scrollToEnd({ animated })}
                    />
                </View>
            )}
        </View>
    );
}
