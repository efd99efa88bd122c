export interface ZipDownload {
  url: string;
  headers: Record<string, string>;
}

/** Opens the system share sheet. `title` becomes the file name. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  sharePdf(title: string, html: string): Promise<void>;
  /** Rejects with an `ApiError` when the download fails. */
  shareZip(title: string, download: ZipDownload): Promise<void>;
}
