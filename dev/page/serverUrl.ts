export const serverUrl: string = await (await fetch('/server.json')).json();
