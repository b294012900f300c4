// Lets a Node script require src/ and the stand-ins, compiled as they are for the phone.
require('@babel/register')({
  cwd: require('node:path').resolve(__dirname, '..'),
  only: [/[\\/](src|dev[\\/]standIns|__tests__)[\\/]/],
  ignore: [/[\\/](node_modules|server)[\\/]/],
});
