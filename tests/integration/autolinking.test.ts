import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');

/** `functionNames` lists what the module's index.ts declares for each platform. */
const LOCAL_MODULES = [
  {
    packageName: 'store-billing',
    functionNames: {
      apple: ['getOffers', 'purchase', 'getPurchases', 'syncPurchases', 'openSubscriptionPage'],
      android: ['getOffers', 'purchase', 'getPurchases', 'acknowledgePurchase', 'openSubscriptionPage'],
    },
  },
  {
    packageName: 'device-privacy',
    functionNames: {
      apple: ['getDatabaseDirectory', 'supportsOnDeviceSpeech'],
      android: ['getDatabaseDirectory'],
    },
  },
];

function resolveLinkedPackages(platform) {
  const cliArguments = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: MOBILE_DIRECTORY, encoding: 'utf8' })).modules;
}

function getSwiftClass({ pods: [pod], modules: [linkedModule] }) {
  return { className: linkedModule.class, sourcePath: path.join(pod.podspecDir, `${linkedModule.class}.swift`) };
}

function getKotlinClass({ projects: [project] }) {
  const nameSegments = project.modules[0].classifier.split('.');
  return {
    className: nameSegments.at(-1),
    sourcePath: `${path.join(project.sourceDir, 'src/main/java', ...nameSegments)}.kt`,
  };
}

describe.each([
  ['apple', getSwiftClass],
  ['android', getKotlinClass],
])('autolinking for %s', (platform, getNativeClass) => {
  let linkedPackages;

  beforeAll(() => {
    linkedPackages = resolveLinkedPackages(platform);
  });

  describe.each(LOCAL_MODULES)('$packageName', ({ packageName, functionNames }) => {
    function readLinkedClass() {
      const linkedPackage = linkedPackages.find((candidate) => candidate.packageName === packageName);
      const { className, sourcePath } = getNativeClass(linkedPackage);
      return { className, source: readFileSync(sourcePath, 'utf8') };
    }

    it('is found', () => {
      expect(linkedPackages.map((linkedPackage) => linkedPackage.packageName)).toContain(packageName);
    });

    it('links a module class that its source declares', () => {
      const { className, source } = readLinkedClass();

      expect(source).toMatch(new RegExp(`class ${className} ?: Module`));
    });

    it('registers the name that index.ts requires', () => {
      const [, registeredName] = readLinkedClass().source.match(/\bName\("(\w+)"\)/);
      const indexSource = readFileSync(path.join(MOBILE_DIRECTORY, 'modules', packageName, 'index.ts'), 'utf8');

      expect(indexSource).toMatch(new RegExp(`requireNativeModule<\\w+>\\('${registeredName}'\\)`));
    });

    it('defines the functions that the app calls', () => {
      const definedNames = [...readLinkedClass().source.matchAll(/Function\("(\w+)"\)/g)].map(([, name]) => name);

      expect(new Set(definedNames)).toEqual(new Set(functionNames[platform]));
    });
  });
});
