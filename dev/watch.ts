import { once } from 'node:events';
import { readdirSync, watch } from 'node:fs';
import { join } from 'node:path';

function withSubfolders(folder: string): string[] {
  const subfolders = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => join(folder, entry.name));
  return [folder, ...subfolders.flatMap(withSubfolders)];
}

/**
 * Gives true once a file under these folders changes, or false if `stopped` comes first.
 * Each folder has its own watcher: on Linux, Node 20's recursive watch, and so `node --watch-path`,
 * loses track of a file that an editor saves by renaming.
 */
export async function nextChangeIn(folders: string[], stopped: Promise<unknown>): Promise<boolean> {
  const watchers = folders.flatMap(withSubfolders).map((folder) => watch(folder));
  const changes = watchers.map((watcher) => once(watcher, 'change').then(() => true));
  try {
    return await Promise.race([...changes, stopped.then(() => false)]);
  } finally {
    for (const watcher of watchers) watcher.close();
  }
}
