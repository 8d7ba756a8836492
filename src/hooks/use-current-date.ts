import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/** Returns the time at which the caller mounted or the app last came to the foreground; a tab stays mounted for days. */
export function useCurrentDate(): Date {
    const [date, setDate] = useState(() => new Date());
    useEffect(() => focusManager.subscribe(() => setDate(new Date())), []);
    return date;
}
