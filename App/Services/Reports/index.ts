import { Fault } from '../../Models/Fault';
import { fileNameFor } from '../../Models/FileName';
import { newId } from '../../Models/Id';
import { storedNameOf, type KeptReport, type ReportRequest } from '../../Models/Report';
import type { Ports } from '../../Platform/Ports';
import type { WorkControl } from '../../Signal/Work';
import type { Api } from '../Api/Api';
import type { Media } from '../Media/Media';
import type { Vault } from '../Vault/Vault';

export interface Reports {
  /** Writes the file and keeps it on the device, where it outlasts a failure and a restart. */
  make(request: ReportRequest, control: WorkControl): Promise<KeptReport>;
  /** Sends the file to its target, and then discards it. Gives null if the user closed the share sheet. */
  deliver(report: KeptReport, control: WorkControl): Promise<{ url?: string } | null>;
  /** The files not yet delivered, newest first. */
  kept(experimentId: string): Promise<KeptReport[]>;
  discard(report: KeptReport): Promise<void>;
}

interface ReportsNeeds {
  ports: Pick<Ports, 'clock' | 'documents' | 'mediaFiles' | 'pdf'>;
  vault: Vault;
  media: Media;
  api: Pick<Api, 'uploadMedia'>;
}

const MIME_TYPES = { pdf: 'application/pdf', html: 'text/html' };

export function createReports({ ports, vault, media, api }: ReportsNeeds): Reports {
  const { clock, documents, mediaFiles, pdf } = ports;
  const records = vault.collection<KeptReport>('exports');

  async function discard(report: KeptReport): Promise<void> {
    await records.remove(report.id);
    await mediaFiles.remove(storedNameOf(report));
  }

  return {
    discard,

    async make({ outline, ...request }, control) {
      const { writeReport } = await import('./Write');
      const bytes = await writeReport(outline, request.format, { media, pdf }, control);
      const fileName = fileNameFor(outline.title, request.format);
      const report = { ...request, id: newId(), fileName, createdAt: clock.date().toISOString() };
      await records.put(report);
      try {
        await mediaFiles.write(storedNameOf(report), bytes);
        return report;
      } catch {
        await records.remove(report.id);
        throw new Fault('media.notStored');
      }
    },

    async deliver(report, control) {
      const { fileName: name, format, target } = report;
      const type = MIME_TYPES[format];
      const file = await documents.write(name, type, async append =>
        append(await mediaFiles.read(storedNameOf(report))),
      );
      if (target === 'share' && !(await documents.share(file))) return null;
      const uploaded = target === 'upload' ? await api.uploadMedia({ name, type, body: file.formFile }, control) : null;
      await discard(report);
      return { url: uploaded?.url };
    },

    async kept(experimentId) {
      // A crash between the record and its file leaves a record with nothing to send.
      const written = new Set(await mediaFiles.list());
      const reports = (await records.list(experimentId)).filter(report => written.has(storedNameOf(report)));
      return reports.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    },
  };
}
