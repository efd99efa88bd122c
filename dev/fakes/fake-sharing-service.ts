import type { SharingService, ZipDownload } from '@/lib/services/sharing-service';

export class FakeSharingService implements SharingService {
  readonly texts: string[] = [];
  readonly pdfs: { title: string; html: string }[] = [];
  readonly zips: ({ title: string } & ZipDownload)[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async sharePdf(title: string, html: string): Promise<void> {
    this.pdfs.push({ title, html });
  }

  async shareZip(title: string, download: ZipDownload): Promise<void> {
    this.zips.push({ title, ...download });
  }
}
