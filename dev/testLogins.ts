export const TEST_PASSWORD = 'qafila-dev';

export const DEV_SERVER_PORT = 3000;

/** The seeded accounts. */
export const TEST_LOGINS = {
  admin: { label: 'Admin', fullName: 'Zeynep Arslan', email: 'admin@qafila.test' },
  leader: { label: 'Tour leader', fullName: 'Yusuf Kaya', email: 'leader@qafila.test' },
  guide: { label: 'Guide', fullName: 'Meryem Aksoy', email: 'guide@qafila.test' },
  pilgrim: { label: 'Pilgrim on tour', fullName: 'Aisha Demir', email: 'pilgrim@qafila.test' },
  applicant: { label: 'Pilgrim before tour', fullName: 'Bilal Şahin', email: 'applicant@qafila.test' },
  newPilgrim: { label: 'New pilgrim', fullName: 'Siti Rahma', email: 'new@qafila.test' },
};

export type TestLoginName = keyof typeof TEST_LOGINS;
