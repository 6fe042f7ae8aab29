// What the app's stores need of Expo and React Native, in plain Node. Documents are real files
// in the working directory.
import * as fs from "node:fs";
import { join } from "node:path";

export { randomUUID } from "node:crypto";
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
  write = (bytes) => fs.writeFileSync(this.path, bytes);
  move = async (to) => fs.renameSync(this.path, to.path);
  delete = () => fs.rmSync(this.path);
}
