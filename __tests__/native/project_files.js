import fs from 'node:fs';
import path from 'node:path';
import {XML} from 'expo/config-plugins';
import plist from 'plist';

export const PROJECT_ROOT = path.join(__dirname, '../..');

export function resolvePath(...segments) {
  return path.join(PROJECT_ROOT, ...segments);
}

export function readText(relativePath) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

export function readPlist(relativePath) {
  return plist.parse(readText(relativePath));
}

/** An element has its attributes under `$`, and an array for each child tag. */
export function readXml(relativePath) {
  return XML.parseXMLAsync(readText(relativePath));
}

/** Returns the paths of all files below the directory, relative to it. */
export function listFiles(relativePath) {
  return fs
    .readdirSync(resolvePath(relativePath), {recursive: true})
    .filter(file => !path.basename(file).startsWith('.'))
    .filter(file => fs.statSync(resolvePath(relativePath, file)).isFile());
}
