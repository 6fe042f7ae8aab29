// What the app's stores need of Expo and React Native, in plain Node. Documents are real files
// in the working directory.
import * as fs from "node:fs";
import { join } from "node:path";

/** Called at each point where work on a file could be cut short. */
export const files = { beforeStep: () => {} };

let ids = 0;
export const randomUUID = () => `id-${++ids}`;
export const Platform = { OS: "android" };
export const Paths = { document: `file:${process.cwd()}` };
export const getLocales = () => [{ decimalSeparator: ".", digitGroupingSeparator: "," }];
export const registerDatabaseForDevToolsAsync = () => {};
export const unregisterDatabaseForDevToolsAsync = () => {};

const asyncStorage = { setItem: async () => {} };
export default asyncStorage;

export class Directory {
  uri: string;
  path: string;
  constructor(...parts) {
    this.uri = join(...parts);
    this.path = this.uri.replace("file:", "");
  }
  create = () => fs.mkdirSync(this.path, { recursive: true });
}

export class File extends Directory {
  get exists() {
    return fs.existsSync(this.path);
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  bytes = async () => fs.readFileSync(this.path);
  write(bytes) {
    fs.writeFileSync(this.path, bytes.subarray(0, 1));
    files.beforeStep();
    fs.writeFileSync(this.path, bytes);
  }
  async move(to) {
    files.beforeStep();
    fs.renameSync(this.path, to.path);
  }
  delete() {
    files.beforeStep();
    fs.rmSync(this.path);
  }
}
