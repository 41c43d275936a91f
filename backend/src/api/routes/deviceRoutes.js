import { RoadlarkError, pairingRequestSchema, parseInput } from '@roadlark/protocol';
import QRCode from 'qrcode';
import { parseUuid } from '../../core/errors.js';
import { PAIRING_CODE_LIFETIME_SECONDS, createPairingCode, getPairingStatus } from '../../services/pairingService.js';
import { getDevices, revokeDevice } from '../../services/phoneSessionService.js';

async function renderQrCodeUrl(text) {
  return `data:image/svg+xml,${encodeURIComponent(await QRCode.toString(text, { type: 'svg' }))}`;
}

export function registerDeviceRoutes(routes, dependencies) {
  routes.member.get('/devices', async ({ auth }, response) => {
    response.json({ items: await getDevices(dependencies, auth) });
  });

  routes.member.delete('/devices/:id', async ({ auth, params }, response) => {
    await revokeDevice(dependencies, auth, parseUuid(params.id));
    response.sendStatus(204);
  });

  routes.member.post('/pairing-codes', async ({ auth, body }, response) => {
    const { memberId = auth.memberId } = parseInput(pairingRequestSchema, body ?? {});
    if (memberId !== auth.memberId && auth.role !== 'admin') {
      throw new RoadlarkError('FORBIDDEN', 'role must be admin to create a code for another memberId');
    }
    const pairingCode = await createPairingCode(dependencies, { workspaceId: auth.workspaceId, memberId });
    const qrCodeUrl = await renderQrCodeUrl(pairingCode.url);
    response.status(201).json({ ...pairingCode, qrCodeUrl, lifetimeSeconds: PAIRING_CODE_LIFETIME_SECONDS });
  });

  routes.member.get('/pairing-codes/:id', async ({ auth, params }, response) => {
    response.json(await getPairingStatus(dependencies, auth, parseUuid(params.id)));
  });
}
