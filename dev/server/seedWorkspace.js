import { toLocalDateTime } from '@roadlark/protocol';
import sharp from 'sharp';
import { listWorkspaces } from '../../backend/src/repositories/workspaceRepository.js';
import { saveLogo, updateBranding } from '../../backend/src/services/brandingService.js';
import { createMemoryFile } from '../../backend/src/services/imports/importFiles.js';
import { importSales } from '../../backend/src/services/imports/importSales.js';
import { findMemberByEmail, inviteMember } from '../../backend/src/services/memberService.js';
import { setMemberPassword } from '../../backend/src/services/passwordService.js';
import { createWorkspace } from '../../backend/src/services/workspaceService.js';
import { generateSalesCsv } from './sampleSales.js';

export const TEST_LOGINS = {
  admin: { name: 'Katrin Sommer', email: 'admin@norvane.example', password: 'roadlark-admin' },
  rep: { name: 'Jonas Feld', email: 'rep@norvane.example', password: 'roadlark-field' },
};

const COMPANY_NAME = 'Norvane Packaging';
const BRAND_COLOR = '#FF8A3D';
const TIME_ZONE = 'Europe/Berlin';
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 32 32" fill="${BRAND_COLOR}">
  <path d="M16 2 28 8.5 16 15 4 8.5Z" opacity=".55"/><path d="M3 10.5 15 17v13L3 23.5Z" opacity=".8"/><path d="M29 10.5 17 17v13l12-6.5Z"/>
</svg>`;

async function findSeededAdmin(dependencies) {
  for (const { id: workspaceId } of await listWorkspaces(dependencies.database)) {
    const member = await findMemberByEmail(dependencies, workspaceId, TEST_LOGINS.admin.email).catch(() => null);
    if (member) return { workspaceId, memberId: member.id };
  }
  return null;
}

/** Creates the fictional company on the first start and leaves it untouched afterwards. Returns `{ admin, isNew }`. */
export async function seedWorkspace(dependencies) {
  const existingAdmin = await findSeededAdmin(dependencies);
  if (existingAdmin) return { admin: existingAdmin, isNew: false };
  // Keeps the published test logins out of a real installation.
  if ((await listWorkspaces(dependencies.database)).length > 0) {
    throw new Error('DATABASE_URL must name an empty database or one that npm run dev has seeded');
  }

  const { admin: adminLogin, rep: repLogin } = TEST_LOGINS;
  const admin = await createWorkspace(dependencies, {
    name: COMPANY_NAME,
    adminEmail: adminLogin.email,
    adminName: adminLogin.name,
    currency: 'EUR',
    timeZone: TIME_ZONE,
  });
  const { workspaceId } = admin;
  await setMemberPassword(dependencies, admin, adminLogin.password);
  const { member } = await inviteMember(dependencies, workspaceId, {
    name: repLogin.name,
    email: repLogin.email,
    role: 'rep',
    salesScope: { type: 'salesRep', values: [repLogin.name] },
  });
  await setMemberPassword(dependencies, { workspaceId, memberId: member.id }, repLogin.password);
  await updateBranding(dependencies, workspaceId, { name: COMPANY_NAME, brandPrimary: BRAND_COLOR });
  await saveLogo(dependencies, workspaceId, await sharp(Buffer.from(LOGO_SVG)).png().toBuffer());
  const csvText = generateSalesCsv(toLocalDateTime(new Date(), TIME_ZONE).date);
  await importSales(dependencies, workspaceId, { file: createMemoryFile('norvane-sales.csv', csvText), options: {} });
  return { admin, isNew: true };
}
