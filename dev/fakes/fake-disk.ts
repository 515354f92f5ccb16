const DEFAULT_CAPACITY_BYTES = 64_000_000_000;

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** What survives a relaunch. One character of a file stands for one byte. */
export class FakeDisk {
  files = new Map<string, string>();
  directories = new Set<string>();
  keyValues = new Map<string, string>();
  private capacityBytes = DEFAULT_CAPACITY_BYTES;

  clone(): FakeDisk {
    const disk = new FakeDisk();
    disk.files = new Map(this.files);
    disk.directories = new Set(this.directories);
    disk.keyValues = new Map(this.keyValues);
    disk.capacityBytes = this.capacityBytes;
    return disk;
  }

  getUsedBytes(): number {
    let usedBytes = 0;
    this.files.forEach(content => (usedBytes += content.length));
    return usedBytes;
  }

  getFreeBytes(): number {
    return this.capacityBytes - this.getUsedBytes();
  }

  setFreeBytes(freeBytes: number): void {
    this.capacityBytes = this.getUsedBytes() + freeBytes;
  }

  hasPath(path: string): boolean {
    return this.files.has(path) || this.directories.has(path);
  }

  /** The paths of the files whose path contains `text`. */
  findFiles(text: string): string[] {
    return [...this.files.keys()].filter(path => path.includes(text));
  }

  /** `rootPath` and everything below it, each directory after its content. */
  listTree(rootPath: string): string[] {
    return [...this.files.keys(), ...this.directories]
      .filter(path => path === rootPath || path.startsWith(`${rootPath}/`))
      .sort((first, second) => second.length - first.length);
  }

  createDirectory(path: string): void {
    for (let directory = path; directory; directory = getParentPath(directory)) {
      this.directories.add(directory);
    }
  }

  readFile(path: string): string {
    const content = this.files.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return content;
  }

  /** On a full disk it writes what fits, and then throws. */
  writeFile(path: string, content: string): void {
    this.checkDirectory(getParentPath(path));
    this.files.delete(path);
    const freeBytes = this.getFreeBytes();
    this.files.set(path, content.slice(0, freeBytes));
    if (content.length > freeBytes) {
      throw new Error(`ENOENT: could not write ${path}`);
    }
  }

  moveTree(sourcePath: string, destinationPath: string): void {
    for (const path of this.listTree(sourcePath)) {
      const movedPath = destinationPath + path.slice(sourcePath.length);
      if (this.directories.has(path)) {
        this.directories.add(movedPath);
      } else {
        this.files.set(movedPath, this.readFile(path));
      }
      this.deleteEntry(path);
    }
  }

  deleteEntry(path: string): void {
    this.files.delete(path);
    this.directories.delete(path);
  }

  checkDirectory(path: string): void {
    if (!this.directories.has(path)) {
      throw new Error(`ENOENT: no directory at ${path}`);
    }
  }
}
