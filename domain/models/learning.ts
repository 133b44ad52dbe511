/** `modules/{id}` */
export interface LearningModule {
  id: string;
  title: string;
  body: string;
  isPublished: boolean;
  createdAt: number;
}

/** `completions/{chefId_moduleId}` */
export interface ModuleCompletion {
  id: string;
  chefId: string;
  moduleId: string;
  completedAt: number;
}
