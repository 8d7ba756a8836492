import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { deviceSharing } from "@/services/sharing";

jest.mock("expo-file-system/legacy", () => jest.requireActual("../../test/mock-file-system"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("shares a copy under the file name, escaped for a URI", async () => {
    await deviceSharing.shareFile({
        uri: "file:///documents/outgoing",
        fileName: "50% off #1 – summary.pdf",
        mimeType: "application/pdf",
    });

    expect(shareAsync).toHaveBeenCalledWith(
        "file:///cache/shared/50%25%20off%20%231%20%E2%80%93%20summary.pdf",
        expect.objectContaining({ mimeType: "application/pdf" }),
    );
});

it("shares text as a message", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

    await deviceSharing.shareText("Die Miete");

    expect(share).toHaveBeenCalledWith({ message: "Die Miete" });
});
