export const MAX_IMAGE_EDGE_PX = 2000;

export interface ImageCompressionService {
  /**
   * Writes an upright JPEG without metadata whose long edge is at most `MAX_IMAGE_EDGE_PX`, and
   * returns its temporary URI. A smaller image is not enlarged.
   */
  compressImage(sourceUri: string): Promise<string>;
}
