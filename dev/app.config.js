module.exports = { ...require('../app.config'), platforms: ['ios', 'android', 'web'] };
