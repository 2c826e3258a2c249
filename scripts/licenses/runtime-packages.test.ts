import { listRuntimePackages } from "./runtime-packages";

function createPackage(...dependencyNames: string[]) {
    return { dependencies: Object.fromEntries(dependencyNames.map((name) => [name, "*"])) };
}

test("follows transitive, optional and circular dependencies", () => {
    const packages = {
        "": createPackage("direct"),
        "node_modules/direct": { ...createPackage("circular"), optionalDependencies: { optional: "*" } },
        "node_modules/circular": createPackage("direct"),
        "node_modules/optional": {},
        "node_modules/unreferenced": {},
    };

    expect(listRuntimePackages(packages)).toEqual([
        "node_modules/direct",
        "node_modules/circular",
        "node_modules/optional",
    ]);
});

test("resolves a name to the nearest node_modules", () => {
    const packages = {
        "": createPackage("@scope/direct"),
        "node_modules/@scope/direct": createPackage("shared"),
        "node_modules/@scope/direct/node_modules/shared": {},
        "node_modules/shared": {},
    };

    expect(listRuntimePackages(packages)).toEqual([
        "node_modules/@scope/direct",
        "node_modules/@scope/direct/node_modules/shared",
    ]);
});

test("omits a build tool and the packages that only it needs", () => {
    const packages = {
        "": createPackage("@babel/core", "@babel/runtime"),
        "node_modules/@babel/core": createPackage("parser", "@babel/runtime"),
        "node_modules/@babel/runtime": {},
        "node_modules/parser": {},
    };

    expect(listRuntimePackages(packages)).toEqual(["node_modules/@babel/runtime"]);
});

test("rejects a dependency that is not locked", () => {
    expect(() => listRuntimePackages({ "": createPackage("missing") })).toThrow('no package "missing"');
});
