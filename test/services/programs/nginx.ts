import { readFile, writeFile } from 'node:fs/promises'
import { certify, freePorts, installShipped, newFolder, startProgram } from './programs'

/** nginx with the shipped site, before one backend. */
export const startNginx = async (backendUrl: string) => {
  const [folder, [plainPort, tlsPort]] = [await newFolder(), await freePorts(2)]
  const ca = await certify(folder)
  const site = await installShipped('deploy/nginx/hvilina.conf', folder, {
    '/etc/hvilina/nginx': folder,
    '/var/log/nginx': folder,
    '127.0.0.1:4000': new URL(backendUrl).host,
    'listen 80': `listen 127.0.0.1:${plainPort}`,
    'listen 443': `listen 127.0.0.1:${tlsPort}`,
  })
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`).join(' ')
  await writeFile(`${folder}/nginx.conf`, `daemon off; master_process off; pid pid; events {} http { access_log off; ${scratch} include ${site}; }`)
  await startProgram('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], tlsPort)
  return { url: `https://127.0.0.1:${tlsPort}`, ca, readLog: () => readFile(`${folder}/access.log`, 'utf8') }
}
