import type { SystemTheme } from '@/services/SystemTheme';

export class FakeSystemTheme implements SystemTheme {
  colorScheme: 'light' | 'dark' | null = null;
  backgroundColor: string | null = null;

  setColorScheme(colorScheme: 'light' | 'dark' | null) {
    this.colorScheme = colorScheme;
  }

  async setBackgroundColor(color: string) {
    this.backgroundColor = color;
  }
}
