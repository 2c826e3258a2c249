import { once } from "node:events";
import { createServer, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

import { createOnlineService } from "@/services/online-service";

let server: Server | undefined;

async function startService(respond: (response: ServerResponse) => void, timeoutMs?: number) {
    const requests: unknown[] = [];
    server = createServer(async (request, response) => {
        requests.push({ method: request.method, url: request.url, body: await json(request) });
        respond(response);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    const { port } = server.address() as AddressInfo;
    return { service: createOnlineService(`http://127.0.0.1:${port}/v1`, timeoutMs)!, requests };
}

function respondWith(body: unknown, status = 200) {
    return (response: ServerResponse) =>
        response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

afterEach(() => {
    server?.closeAllConnections();
    server?.close();
});

test.each([undefined, ""])("is off when the endpoint is %p", (endpoint) => {
    expect(createOnlineService(endpoint)).toBeNull();
});

test("posts a line and returns its translation", async () => {
    const { service, requests } = await startService(respondWith({ translation: "Good luck & bye" }));
    await expect(service.translateLine("Veľa šťastia & čau", "sk", "en")).resolves.toBe("Good luck & bye");
    expect(requests).toEqual([
        { method: "POST", url: "/v1/translate", body: { text: "Veľa šťastia & čau", from: "sk", to: "en" } },
    ]);
});

test.each([
    ["sk", "sk"],
    ["de", null],
    [null, null],
])("maps the detected language %p to %p", async (language, expected) => {
    const { service, requests } = await startService(respondWith({ language }));
    await expect(service.detectLanguage("brblat")).resolves.toBe(expected);
    expect(requests).toEqual([{ method: "POST", url: "/v1/detect", body: { text: "brblat" } }]);
});

test.each([
    ["status 429", respondWith({}, 429)],
    ["status 503", respondWith({}, 503)],
    ["a field of the wrong type", respondWith({ translation: 7 })],
    ["an HTML page", (response: ServerResponse) => response.end("<html>Sign in to Wi-Fi</html>")],
    ["a dropped connection", (response: ServerResponse) => response.destroy()],
])("rejects without a retry after %s", async (_description, respond) => {
    const { service, requests } = await startService(respond);
    await expect(service.translateLine("house", "en", "sk")).rejects.toThrow();
    expect(requests).toHaveLength(1);
});

test("rejects when the server does not respond before the timeout", async () => {
    const { service } = await startService(() => undefined, 50);
    await expect(service.detectLanguage("house")).rejects.toMatchObject({ code: "ECONNABORTED" });
});

test("uses a timeout of 8 seconds by default", async () => {
    const { service } = await startService(respondWith({}, 500));
    await expect(service.detectLanguage("house")).rejects.toMatchObject({ config: { timeout: 8_000 } });
});
