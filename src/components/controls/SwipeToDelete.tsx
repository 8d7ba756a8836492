import { useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

/** Calls `onDelete`, which should ask for confirmation, when the row is swiped left. Offer a menu entry as well. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete(): void }>): ReactNode {
    const { t } = useTranslation();
    const swipeableRef = useRef<SwipeableMethods>(null);
    // While the row is dragged it takes no touches, so that lifting the finger does not count as a tap.
    const [isDragging, setIsDragging] = useState(false);
    return (
        <Swipeable
            ref={swipeableRef}
            overshootRight={false}
            rightThreshold={64}
            onSwipeableOpenStartDrag={() => setIsDragging(true)}
            onSwipeableWillClose={() => setIsDragging(false)}
            onSwipeableOpen={() => {
                swipeableRef.current?.close();
                onDelete();
            }}
            renderRightActions={() => (
                <View aria-hidden className="w-24 items-center justify-center gap-1 bg-danger">
                    <Icon name="trash-outline" color="canvas" />
                    <AppText variant="badge" color="canvas">
                        {t("common.delete")}
                    </AppText>
                </View>
            )}
        >
            <View collapsable={false} style={{ pointerEvents: isDragging ? "none" : "auto" }}>
                {children}
            </View>
        </Swipeable>
    );
}
