import {idSchema, instantSchema} from '../validation/fields';

/** The fields that the server adds to the input of every content type. */
export const contentRecordShape = {id: idSchema, updatedAt: instantSchema};
