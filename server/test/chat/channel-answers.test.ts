import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import type { MessageResponse } from "../../src/modules/chat/schemas.js";
import { buildSections, createDocument, createUser, type TestDocument } from "../support/factories.js";
import { startChatServer } from "./chat-server.js";

const { server, gemini, createChannelThread, getUsedQuota, listTasks, getLastInput } = await startChatServer();

const QUESTION = "Where may bicycles be stored?";
const EVIDENCE = "Bicycles are stored in the cellar.";
const FILLER = "The tenant keeps the premises clean and reports every defect to the landlord without delay. ";

/** Returns paragraphs of about 250,000 characters in total, more than fits the context. */
function buildLongText(sentence = FILLER) {
    return Array<string>(250).fill(sentence.repeat(Math.ceil(1000 / sentence.length)));
}

async function createChannel(texts: string[][], plan: "free" | "pro" = "pro") {
    const user = await createUser({ plan });
    const documents = await Promise.all(texts.map((text) => createDocument(user, { sections: buildSections(text) })));
    return { user, documents, ids: documents.map(({ id }) => id), thread: await createChannelThread(user, documents) };
}

function listCitedSections({ statements }: MessageResponse) {
    return statements.flatMap(({ citations }) => citations.map(({ documentId, sectionId }) => [documentId, sectionId]));
}

function getLastSection(document: TestDocument | undefined) {
    return [document?.id, document?.sections.at(-1)?.id];
}

describe("a Channel that is sent whole", () => {
    const texts = [[FILLER], [FILLER], [FILLER, EVIDENCE]];

    it("cites the third Document when only it has the answer", async () => {
        const { documents, thread } = await createChannel(texts);

        const answer = await thread.ask(QUESTION);

        expect(listCitedSections(answer)).toEqual([getLastSection(documents[2])]);
    });

    it("names the members that had nothing on the question", async () => {
        const { ids, thread } = await createChannel(texts);

        const answer = await thread.ask(QUESTION);

        expect(answer).toMatchObject({ silentDocumentIds: ids.slice(0, 2), partlySearchedDocumentIds: [] });
    });

    it("takes one model call", async () => {
        const { thread } = await createChannel(texts);

        await thread.ask(QUESTION);

        expect(listTasks()).toEqual(["Answer"]);
    });
});

describe("a Channel that is too large to send whole", () => {
    it.each([
        ["English", FILLER, EVIDENCE, QUESTION],
        ["Chinese", "承租人应保持房屋清洁并及时报告缺陷。", "自行车应停放在地下室。", "自行车停放在哪里？"],
        ["Thai", "ผู้เช่าต้องรักษาความสะอาดของอาคาร ", "จักรยานต้องเก็บไว้ในห้องใต้ดิน", "เก็บจักรยานที่ไหน"],
        ["Arabic", "يحافظ المستأجر على نظافة المبنى. ", "تحفظ الدراجات الهوائية في القبو.", "أين تحفظ الدراجات؟"],
    ])("cites the end of the third Document in %s", async (_language, filler, evidence, question) => {
        const longText = buildLongText(filler);
        const { documents, thread } = await createChannel([longText, longText, [...longText, evidence]]);

        const answer = await thread.ask(question);

        expect(listCitedSections(answer)).toEqual([getLastSection(documents[2])]);
    });

    it("sends at most 200,000 characters of Sections", async () => {
        const { thread } = await createChannel([buildLongText(), buildLongText()]);

        await thread.ask(QUESTION);

        const texts = getLastInput().documents.flatMap(({ sections }) => sections.map(({ text }) => text));
        expect(texts.join("").length).toBeLessThanOrEqual(200_000);
    });

    it("claims absence only for a member that was read whole", async () => {
        const { ids, thread } = await createChannel([buildLongText(), [FILLER]]);

        const answer = await thread.ask(QUESTION);

        expect(answer).toMatchObject({
            isNotFound: true,
            text: "This was not found in the passages searched.",
            partlySearchedDocumentIds: [ids[0]],
            silentDocumentIds: [ids[1]],
        });
    });

    it("retrieves for a follow-up by what it refers to", async () => {
        const { thread } = await createChannel([buildLongText(), [...buildLongText(), EVIDENCE]]);
        await thread.ask("Are bicycles allowed?");

        const answer = await thread.ask("And where is that?");

        expect(answer.text).toContain("cellar");
    });

    it("asks again for keywords that were unreadable", async () => {
        const { thread } = await createChannel([buildLongText(), [EVIDENCE]]);
        gemini.setBehavior({ failures: ["garbage"], maxFailureCount: 1 });

        expect((await thread.ask(QUESTION)).text).toContain("cellar");
    });

    it("fails the answer when the question cannot be rewritten", async () => {
        const { thread } = await createChannel([buildLongText(), [FILLER]]);
        gemini.setBehavior({ failures: ["payment_required"], maxFailureCount: 1 });

        expect(await thread.ask(QUESTION)).toMatchObject({ status: "failed", errorCode: "ai_unavailable" });
    });
});

describe("a Channel's quota", () => {
    it("charges every member with the first question", async () => {
        const { user, thread } = await createChannel([[FILLER], [FILLER], [EVIDENCE]]);

        await thread.ask(QUESTION);

        expect(await getUsedQuota(user)).toBe(3);
    });

    it("charges no member when it does not cover all", async () => {
        const { user, thread } = await createChannel([[FILLER], [FILLER], [EVIDENCE]], "free");

        const response = await thread.send(QUESTION);

        expect(response.json()).toMatchObject({ code: "quota_exceeded" });
        expect(await getUsedQuota(user)).toBe(0);
    });

    it("does not read an uncharged member that joined after the question", async () => {
        await server.stopWorkers();
        const { user, ids, thread } = await createChannel([[FILLER], [FILLER]], "free");
        const questionId = randomUUID();
        await thread.send(QUESTION, questionId);
        const newMember = await createDocument(user, { sections: buildSections([EVIDENCE]) });
        await server.request(user, "PATCH", `/channels/${thread.id}`, { documentIds: [...ids, newMember.id] });

        await server.startWorkers();

        expect(await thread.waitForAnswer(questionId)).toMatchObject({ isNotFound: true });
    });
});

describe("a Channel whose member is deleted", () => {
    it("refuses questions below two Documents", async () => {
        const { user, ids, thread } = await createChannel([[FILLER], [EVIDENCE]]);
        await server.request(user, "DELETE", `/documents/${ids[0]}`);

        expect((await thread.send(QUESTION)).json()).toMatchObject({ code: "channel_too_small" });
    });

    it("keeps the answers that cite it", async () => {
        const { user, ids, thread } = await createChannel([[FILLER], [EVIDENCE]]);
        const answer = await thread.ask(QUESTION);

        await server.request(user, "DELETE", `/documents/${ids[1]}`);

        expect((await thread.getChanges()).messages).toContainEqual(answer);
    });

    it("answers a waiting question from the remaining members", async () => {
        await server.stopWorkers();
        const { user, ids, thread } = await createChannel([[FILLER], [EVIDENCE]]);
        const questionId = randomUUID();
        await thread.send(QUESTION, questionId);
        await server.request(user, "DELETE", `/documents/${ids[0]}`);

        await server.startWorkers();

        expect((await thread.waitForAnswer(questionId)).text).toContain("cellar");
    });
});
