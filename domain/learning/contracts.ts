import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { createNameField, createRequiredTextField, idField, uuidField } from '../core/fields';

/** Keeps the module and completion lists to one query each, so that a chef's progress is exact. */
export const MAX_MODULE_COUNT = 100;
const MAX_MODULE_BODY_LENGTH = 20_000;

export const saveModuleSchema = z.object({
  /** Null for a new module. */
  moduleId: idField.nullable(),
  /** The same for every save from one editor screen. A module that the save creates gets this id. */
  editId: uuidField,
  title: createNameField('the title'),
  body: createRequiredTextField('the module’s text', MAX_MODULE_BODY_LENGTH),
  isPublished: z.boolean(),
  /** The `updatedAt` of the version that was edited. Null for a new module. */
  baseUpdatedAt: z.int().nullable(),
});

const retireModuleSchema = z.object({ moduleId: idField });

export type SaveModuleRequest = z.output<typeof saveModuleSchema>;

export const saveModuleContract: CallableContract<typeof saveModuleSchema, void> = {
  name: 'saveModule',
  access: ['recruiter'],
  schema: saveModuleSchema,
};

export const retireModuleContract: CallableContract<typeof retireModuleSchema, void> = {
  name: 'retireModule',
  access: ['recruiter'],
  schema: retireModuleSchema,
};
