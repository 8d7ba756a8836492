import AsyncStorage from "@react-native-async-storage/async-storage";

import { StorageError } from "@/models/errors";
import { RecordTable } from "@/storage/record-table";

async function loadTable() {
    return RecordTable.load("notes/", await AsyncStorage.getAllKeys());
}

it("loads the records that an earlier instance wrote", async () => {
    await (await loadTable()).put({ id: "a", count: 1 });

    expect((await loadTable()).getAll()).toEqual([{ id: "a", count: 1 }]);
});

it("applies concurrent updates one after the other", async () => {
    const table = await loadTable();
    await table.put({ id: "a", count: 0 });

    await Promise.all([1, 2, 3].map(() => table.update("a", ({ count }) => ({ count: count + 1 }))));

    expect(table.get("a").count).toBe(3);
});

it("keeps the old record when the disk is full", async () => {
    const table = await loadTable();
    await table.put({ id: "a", count: 1 });
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));

    await expect(table.put({ id: "a", count: 2 })).rejects.toThrow(StorageError);

    expect(table.get("a").count).toBe(1);
});

it("does not bring a removed record back through an update", async () => {
    const table = await loadTable();
    await table.put({ id: "a", count: 1 });

    await Promise.all([table.remove(["a"]), table.update("a", () => ({ count: 2 }))]);

    expect(table.getAll()).toEqual([]);
});

it("ignores writes after it is closed", async () => {
    const table = await loadTable();
    await table.close();

    await table.put({ id: "a" });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
