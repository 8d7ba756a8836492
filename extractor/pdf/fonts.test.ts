import { describe, expect, it } from "vitest";
import { parseFontName } from "./fonts";

describe("parseFontName", () => {
    it.each([
        "ABCDEF+Arial-BoldMT",
        "Lato-Black",
        "MyriadPro-Semibold",
        "NimbusRomNo9L-Medi",
        "CMBX12",
        "HelveticaNeueLTStd-Bd",
    ])("reads %s as bold", (name) => {
        expect(parseFontName(name).isBold).toBe(true);
    });

    it.each(["ArialMT", "Roboto-Medium", "CMR10", "BOLDAB+Times-Roman"])("reads %s as regular", (name) => {
        expect(parseFontName(name).isBold).toBe(false);
    });

    it.each(["CourierNewPSMT", "CMTT10"])("reads %s as monospace", (name) => {
        expect(parseFontName(name).isMonospace).toBe(true);
    });
});
