import { expect, test } from "@playwright/test";
import { readFileSync } from "node:fs";

test("each phone bundle holds three fonts: the icons and two weights of Inter", () => {
  const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));
  for (const platform of ["ios", "android"]) {
    expect(fileMetadata[platform].assets.filter(({ ext }) => ext === "ttf")).toHaveLength(3);
  }
});
