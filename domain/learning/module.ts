/** `modules/{id}` */
export interface LearningModule {
  id: string;
  title: string;
  /** Plain text, in which a line that starts with `#` is a heading and one that starts with `-` is a bullet. */
  body: string;
  isPublished: boolean;
  /** A retired module is in no list. It stays stored, because badges show its title. */
  isRetired: boolean;
  /** The `editId` of the latest save. */
  lastEditId?: string;
  createdAt: number;
  updatedAt: number;
}

/** `completions/{chefId_moduleId}` */
export interface ModuleCompletion {
  id: string;
  chefId: string;
  moduleId: string;
  completedAt: number;
}

export function buildModuleCompletion(chefId: string, moduleId: string, now: number): ModuleCompletion {
  return { id: `${chefId}_${moduleId}`, chefId, moduleId, completedAt: now };
}
