import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = 'mobile/dist/_expo/static/js';
const MAX_BYTECODE_BYTES = 6_500_000;

/** Hermes keeps exported names in its string table. These belong to the fakes, the canned lines and the dev menu. */
const DEVELOPMENT_EXPORT_NAMES = ['createFake', 'createCanned', 'ModeSwitch'];

function checkBundle(platform: string): void {
  const directory = join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no .hbc file`);

  const bytecode = readFileSync(join(directory, fileName));
  console.log(`${platform}: ${bytecode.length} bytes of Hermes bytecode`);
  if (bytecode.length > MAX_BYTECODE_BYTES) throw new Error(`${fileName} exceeds ${MAX_BYTECODE_BYTES} bytes`);

  const developmentName = DEVELOPMENT_EXPORT_NAMES.find((name) => bytecode.includes(name));
  if (developmentName) throw new Error(`${fileName} contains "${developmentName}", which is from dev/`);
}

checkBundle('ios');
checkBundle('android');
