/**
 * Describes a manifest element. A string is the value of the attribute "android:<key>", null requires that attribute
 * to be absent, and an array lists required children with the tag <key>.
 */
export type ElementPattern = { [key: string]: string | null | ElementPattern[] };

/** An element as xml2js parses it: `$` holds the attributes, and other keys hold children by tag. */
type XmlElement = { $?: Record<string, string | undefined> };

function getChildren(element: XmlElement, tagName: string): XmlElement[] {
    return Reflect.get(element, tagName) ?? [];
}

/** Returns a description of each part of `pattern` that `element` does not satisfy. */
export function findMismatches(element: XmlElement, pattern: ElementPattern): string[] {
    return Object.entries(pattern).flatMap(([key, expected]) => {
        if (!Array.isArray(expected)) {
            const attribute = key.includes(":") ? key : `android:${key}`;
            const actual = element.$?.[attribute] ?? null;
            return actual === expected ? [] : [`${attribute} is ${actual}; expected ${expected}`];
        }
        const children = getChildren(element, key);
        return expected
            .filter((childPattern) => children.every((child) => findMismatches(child, childPattern).length > 0))
            .map((childPattern) => `No <${key}> matches ${JSON.stringify(childPattern)}`);
    });
}
