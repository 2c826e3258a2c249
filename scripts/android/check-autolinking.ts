import assert from "node:assert/strict";

import { hasKotlinClass, listNativeModules } from "./local-modules";
import { runExpo } from "./run-expo";

type LinkedProject = { modules: { classifier: string }[]; packages: string[] };
type Resolution = { modules: { packageName: string; projects: LinkedProject[] }[] };

const LIFECYCLE_PACKAGE = "app.slovko.instantwindow.InstantWindowPackage";

/** Checks that autolinking finds every local module and that the classes it would register exist. */
export function checkAutolinking(): void {
    const resolution: Resolution = JSON.parse(runExpo("autolinking", ["resolve", "--platform", "android", "--json"]));
    const nativeModules = listNativeModules();

    for (const { name, directory } of nativeModules) {
        const project = resolution.modules.find(({ packageName }) => packageName === name)?.projects[0];
        assert(project?.modules.length, `modules/${name} is not autolinked`);
        for (const { classifier } of project.modules) {
            assert(hasKotlinClass(directory, classifier), `modules/${name} does not declare ${classifier}`);
        }
    }

    const packages = resolution.modules.flatMap(({ projects }) => projects).flatMap((project) => project.packages);
    assert(packages.includes(LIFECYCLE_PACKAGE), `${LIFECYCLE_PACKAGE} is not autolinked`);
    console.log(`Autolinking: ${nativeModules.map(({ name }) => name).join(", ")}`);
}
