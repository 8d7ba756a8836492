import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

interface SwipeToDeleteProps {
    onDelete(): void;
    /** Renders the row, which must ignore presses during a swipe: lifting the finger would count as one. */
    children(isSwiping: boolean): ReactNode;
}

/** Calls `onDelete`, which should ask for confirmation, when the row is swiped left. Offer a menu entry as well. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
    const { t } = useTranslation();
    const swipeableRef = useRef<SwipeableMethods>(null);
    const [isSwiping, setIsSwiping] = useState(false);
    return (
        <Swipeable
            ref={swipeableRef}
            overshootRight={false}
            rightThreshold={64}
            onSwipeableOpenStartDrag={() => setIsSwiping(true)}
            onSwipeableClose={() => setIsSwiping(false)}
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
            {children(isSwiping)}
        </Swipeable>
    );
}
