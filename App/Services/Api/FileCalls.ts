import type { FileCalls, Upload } from './Api';
import type { Client } from './Client';

/** React Native's form takes a file's address where a browser's takes its bytes. */
interface FileForm {
  append(field: string, file: unknown): void;
}

/** The name and type travel in the query, because each platform escapes a form's file name in its own way. */
function formOf({ body, type }: Upload): FileForm {
  const form: FileForm = new FormData();
  form.append('file', 'uri' in body ? { uri: body.uri, name: 'file', type } : body);
  return form;
}

export function fileCalls({ ask, download }: Client): FileCalls {
  return {
    uploadMedia: (upload, { sessionCode, ...control } = {}) =>
      ask({
        ...control,
        method: 'POST',
        path: '/media',
        query: { name: upload.name, type: upload.type, session: sessionCode },
        body: formOf(upload),
        reply: all => all.uploadedMediaSchema,
      }),
    listMedia: () => ask({ method: 'GET', path: '/media', reply: all => all.uploadedMediaSchema.array() }),
    downloadMedia: (id, control) => download({ ...control, path: `/media/${id}`, token: null }),
    deleteMedia: id => ask({ method: 'DELETE', path: `/media/${id}` }),

    listFiles: () => ask({ method: 'GET', path: '/files', reply: all => all.cloudFileSchema.array() }),
    saveFile: (upload, { over, experimentId, ...control } = {}) =>
      ask({
        ...control,
        method: over ? 'PUT' : 'POST',
        path: over ? `/files/${over.id}` : '/files',
        query: { name: upload.name, experimentId, version: over?.version },
        body: formOf(upload),
        reply: all => all.cloudFileSchema,
      }),
    downloadFile: (id, control) => download({ ...control, path: `/files/${id}` }),
    renameFile: (id, name) =>
      ask({ method: 'PATCH', path: `/files/${id}`, body: { name }, reply: all => all.cloudFileSchema }),
    deleteFile: id => ask({ method: 'DELETE', path: `/files/${id}` }),

    listActivities: signal =>
      ask({ method: 'GET', path: '/activities', token: null, signal, reply: all => all.catalogueSchema }),
    downloadActivityMedia: (activityId, mediaId, control) =>
      download({ ...control, path: `/activities/${activityId}/media/${mediaId}`, token: null }),
  };
}
