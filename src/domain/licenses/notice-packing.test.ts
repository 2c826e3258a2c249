import { packNotices, unpackNotices } from "@/domain/licenses/notice-packing";

const NOTICES = [
    { name: "first", license: "MIT", text: "Copyright A\n\nPermission\n\nDisclaimer" },
    { name: "second", license: "MIT", text: "Copyright B\n\nPermission\n\nDisclaimer\n\nPermission" },
];

test("stores a shared paragraph once", () => {
    expect(packNotices(NOTICES).paragraphs).toEqual(["Copyright A", "Permission", "Disclaimer", "Copyright B"]);
});

test("unpacking restores every text", () => {
    expect(unpackNotices(packNotices(NOTICES))).toEqual(NOTICES);
});
