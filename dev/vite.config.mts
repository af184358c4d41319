import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const DEFAULT_PORT = 5173;

/** Libraries ship their browser builds as .web files. src/ has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** Some React Native libraries publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;
const address = { host: '127.0.0.1', port: Number(process.env.PORT ?? DEFAULT_PORT) };

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  server: address,
  preview: address,
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes },
  },
});
