import { getCommonPrefix } from "@/domain/lookup/edit-distance";
import { MAX_ENDING_LENGTH } from "@/domain/lookup/indexed-form";
import type { MatchedForm } from "@/models/lookup";

export type StemGroup = { stem: string; forms: MatchedForm[] };

/** Every query tries each of its prefixes as a stem, so a short stem that many words share slows all of them. */
const MIN_SHARED_STEM_LENGTH = 3;

function canJoinGroup(group: StemGroup, form: MatchedForm): boolean {
    const stemLength = getCommonPrefix(group.stem, form.text).length;
    const hasShortEnding = ({ text }: MatchedForm): boolean => text.length - stemLength <= MAX_ENDING_LENGTH;
    return stemLength >= MIN_SHARED_STEM_LENGTH && hasShortEnding(form) && group.forms.every(hasShortEnding);
}

/** Partitions `forms` into groups that share a stem and whose endings have at most `MAX_ENDING_LENGTH` characters. */
export function groupByStem(forms: MatchedForm[]): StemGroup[] {
    const groups: StemGroup[] = [];
    for (const form of forms) {
        const group = groups.find((candidate) => canJoinGroup(candidate, form));
        if (group) {
            group.stem = getCommonPrefix(group.stem, form.text);
            group.forms.push(form);
        } else {
            groups.push({ stem: form.text, forms: [form] });
        }
    }
    return groups;
}
