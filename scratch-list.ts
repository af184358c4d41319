import { createTouchPage, launchBrowser, loadApp } from './test/browser/helpers/browser';
import { startPreviewServer } from './test/browser/helpers/previewServer';
import { openHistory } from './test/browser/helpers/history';
import { tapControl } from './test/browser/helpers/touch';
(async () => {
  const server = await startPreviewServer(); const browser = await launchBrowser();
  await Promise.all(([['Matches','Search teams',['Harbour FC','','Oak','Lions','Harb','L','Riv','']],['Tactics','Search tactics',['Corner A','','Right','r','Corner','o','press','']]] as const).flatMap(([segment,label,queries]) => [1,4].map(async rate => {
    const errors: Record<string, number> = {}; let crashes = 0;
    for (let run = 0; run < 4; run++) {
    const page = await createTouchPage(browser);
    page.on('pageerror', e => errors[e.message] = (errors[e.message] ?? 0) + 1);
    page.on('console', m => { if (m.type()==='error') errors['console '+m.text().slice(0,80)] = 1; });
    await loadApp(page, server.origin, 'sample=season'); await openHistory(page, segment); await tapControl(page, label);
    await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate });
    await page.evaluate(`(async () => { const qs=${JSON.stringify(queries)}; const input=document.activeElement; const set=Object.getOwnPropertyDescriptor(HTMLInputElement.prototype,'value').set;
      for (let i=0;i<80 && input.isConnected;i++){ set.call(input, qs[Math.floor(Math.random()*qs.length)]); input.dispatchEvent(new Event('input',{bubbles:true})); await new Promise(r=>setTimeout(r,Math.random()*Math.random()*120)); } })()`);
    await page.waitForTimeout(500);
    if (!(await page.getByLabel(label,{exact:true}).count())) crashes++;
    await page.context().close(); }
    console.log(segment, rate, 'crashes', crashes, JSON.stringify(errors));
  })));
  await browser.close(); server.stop();
})();
