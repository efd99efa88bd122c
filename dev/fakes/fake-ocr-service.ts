import type { OcrService } from '@/lib/services/ocr-service';

export class FakeOcrService implements OcrService {
  lines = [
    'Meadow Lane Vets',
    'Date: 03/01/2027',
    'Dx: Molar spurs',
    'Meloxicam oral suspension',
    'Twice daily for 7 days',
  ];
  /** While set, `recognize` rejects with it. */
  error: Error | null = null;

  async recognize(): Promise<string[]> {
    if (this.error) throw this.error;
    return this.lines;
  }
}
