import { parseGradleNotices } from "./android-notices";

test("lists shipped libraries, with or without a version, and no test library", () => {
    const notices = parseGradleNotices(`dependencies {
        implementation "androidx.core:core-ktx:1.17.0"
        api('com.facebook.react:react-android')
        testImplementation "junit:junit:4.13.2"
    }`);

    expect(notices).toMatchObject([
        { name: "androidx.core:core-ktx", license: "Apache-2.0" },
        { name: "com.facebook.react:react-android", license: "MIT" },
    ]);
});

test("rejects a library whose license is unknown", () => {
    expect(() => parseGradleNotices('implementation "org.example:library:1.0"')).toThrow('"org.example"');
});
