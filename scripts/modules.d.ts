// Types for the parts of untyped packages that the scripts use.

declare module 'plist' {
  export function parse(xml: string): unknown;
}

declare module 'xcode' {
  /** Maps an object id to its object, and "<id>_comment" to a string. */
  export type Section<Entry> = Record<string, Entry | string>;

  export interface ProjectObjects {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXFileReference: Section<{ path: string; sourceTree: string }>;
    PBXResourcesBuildPhase: Section<{ files: { value: string }[] }>;
    PBXSourcesBuildPhase: Section<{ files: { value: string }[] }>;
    XCBuildConfiguration: Section<{ buildSettings: Record<string, string | undefined> }>;
  }

  export function project(filePath: string): {
    parseSync(): { hash: { project: { objects: ProjectObjects } } };
  };
}
