import { useState } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MAX_ZOOM, panView, UNZOOMED_VIEW, zoomView, type Point, type ZoomBounds, type ZoomView } from "@/utils/zoom";

const DOUBLE_TAP_ZOOM = 2.5;
const BUTTON_ZOOM_FACTOR = 1.6;
const SWIPE_DISTANCE = 60;

interface PageZoom {
    gesture: ComposedGesture;
    /** For the page, which is centred in the view that has `gesture`. */
    style: AnimatedStyle<ViewStyle>;
    canZoomIn: boolean;
    canZoomOut: boolean;
    zoomIn(): void;
    zoomOut(): void;
    resetZoom(): void;
}

/** Zooms by pinch, double tap or button, and pans. A sideways swipe on an unzoomed page calls `onSwipe`. */
export function usePageZoom(bounds: ZoomBounds, onSwipe: (pageOffset: number) => void): PageZoom {
    const view = useSharedValue<ZoomView>(UNZOOMED_VIEW);
    const [settledScale, setSettledScale] = useState(1);

    function animateZoom(
        scale: number,
        focus: Point = { x: bounds.viewport.width / 2, y: bounds.viewport.height / 2 },
    ): void {
        const target = zoomView(view.get(), scale, focus, bounds);
        view.set(withTiming(target));
        setSettledScale(target.scale);
    }

    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => {
            "worklet";
            view.set(zoomView(view.get(), view.get().scale * scaleChange, { x: focalX, y: focalY }, bounds));
        })
        .onEnd(() => {
            "worklet";
            scheduleOnRN(setSettledScale, view.get().scale);
        });
    const pan = Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            "worklet";
            view.set(panView(view.get(), { x: changeX, y: changeY }, bounds));
        });
    const swipe = Gesture.Pan()
        .enabled(settledScale === 1)
        .maxPointers(1)
        .runOnJS(true)
        .onEnd(({ translationX, translationY }, isSuccess) => {
            if (isSuccess && Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY))) {
                onSwipe(-Math.sign(translationX));
            }
        });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(SWIPE_DISTANCE / 2)
        .runOnJS(true)
        .onEnd(({ x, y }) => animateZoom(settledScale > 1 ? 1 : DOUBLE_TAP_ZOOM, { x, y }));

    return {
        gesture: Gesture.Simultaneous(pinch, pan, swipe, doubleTap),
        style: useAnimatedStyle(() => {
            const { x, y, scale } = view.get();
            return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
        }),
        canZoomIn: settledScale < MAX_ZOOM,
        canZoomOut: settledScale > 1,
        zoomIn: () => animateZoom(settledScale * BUTTON_ZOOM_FACTOR),
        zoomOut: () => animateZoom(settledScale / BUTTON_ZOOM_FACTOR),
        resetZoom() {
            view.set(UNZOOMED_VIEW);
            setSettledScale(1);
        },
    };
}
