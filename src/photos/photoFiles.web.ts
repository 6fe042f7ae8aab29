import { createStore, del, get, set } from "idb-keyval";

const store = createStore("reef-log-photos", "photos");
const addresses = new Map<string, string>();

export function writePhoto(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  return set(name, new Blob([bytes], { type: "image/jpeg" }), store);
}

export async function readPhoto(name: string): Promise<Uint8Array> {
  const blob = await get<Blob>(name, store);
  if (!blob) throw new Error(`The photo ${name} is missing`);
  return new Uint8Array(await blob.arrayBuffer());
}

export async function photoSize(name: string): Promise<number | null> {
  return (await get<Blob>(name, store))?.size ?? null;
}

export async function photoAddress(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, store);
  if (!blob) return null;
  const address = addresses.get(name) ?? URL.createObjectURL(blob);
  addresses.set(name, address);
  return address;
}

export async function removePhoto(name: string): Promise<void> {
  await del(name, store);
  await discardTemporary(addresses.get(name) ?? "");
  addresses.delete(name);
}

export async function readTemporary(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export async function discardTemporary(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}
