import { isRightToLeft } from "@/utils/text-direction";

it.each([
    ["PDF هو تنسيق للمستندات", true],
    ["4.2 השוכר ישלם", true],
    ["The word عقد means contract", false],
    ["1,450", false],
])("classifies %s as rightToLeft=%s", (text, expected) => {
    expect(isRightToLeft(text)).toBe(expected);
});
