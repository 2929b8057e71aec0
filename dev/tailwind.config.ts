import appConfig from '@qafila/mobile/tailwind.config';

export default { ...appConfig, content: [...appConfig.content, './{preview,fakes}/**/*.tsx'] };
